import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { providerParams } from '../../src/api/contract';
import { goBack, Loading, Screen } from '../../src/components/ui';
import { useFeedback } from '../../src/hooks/useFeedback';
import { useServices } from '../../src/hooks/useServices';

/** Android delivers the end of a sign-in as a link, even to an app that it stopped meanwhile. */
export default function SignInReturnRoute() {
  const [params] = useState(useLocalSearchParams());
  const { accounts } = useServices();
  const { attempt } = useFeedback();

  useEffect(() => {
    void attempt(() => accounts.finishSignIn(providerParams.parse(params).provider, params)).then(
      goBack,
    );
  }, [params, accounts, attempt]);

  return (
    <Screen>
      <Loading />
    </Screen>
  );
}
