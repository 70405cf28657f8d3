import { router } from 'expo-router';
import type { Query } from '../../domain/search/query';
import { useFeedback } from '../../hooks/useFeedback';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { IconButton, useAsk } from '../ui';

/** Saves a search together with the album that it was made in. */
export function SaveSearchButton({ scope, query }: { scope: Query; query: Query }) {
  const { searches } = useServices();
  const { show } = useFeedback();
  const ask = useAsk();
  const text = `${scope.text} ${query.text}`.trim();

  async function save(name: string) {
    await searches.save(name, { text, filters: [...scope.filters, ...query.filters] });
    show({
      message: t('search.saved'),
      action: { label: t('search.view'), run: () => router.navigate('/tags') },
    });
  }

  return (
    <IconButton
      icon="bookmark-outline"
      label={t('search.save')}
      onPress={() =>
        ask.forText({
          title: t('search.save'),
          label: t('search.name'),
          initial: text,
          onSubmit: save,
        })
      }
    />
  );
}
