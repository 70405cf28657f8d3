import { router } from 'expo-router';
import { useStore } from 'zustand';
import { useFeedback } from '../../hooks/useFeedback';
import { useUntaggedCount } from '../../hooks/useLibrary';
import { usePreference, useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { Banner, Button, IconButton } from '../ui';

/** Fewer untagged photos than this are no backlog. */
const BACKLOG = 10;

function TidyCard() {
  const { preferences } = useServices();
  const { attempt } = useFeedback();
  const count = useUntaggedCount();
  if (count < BACKLOG) return null;
  return (
    <Banner icon="sparkles-outline" message={t('tidy.invitation', { count })}>
      <Button
        compact
        look="plain"
        label={t('tidy.title')}
        onPress={() => router.navigate('/tidy')}
      />
      <IconButton
        small
        icon="close"
        color="quiet"
        label={t('tidy.dismiss')}
        onPress={() => attempt(() => preferences.save({ tidyCardDismissed: true }))}
      />
    </Banner>
  );
}

export function LibraryBanners({ isSearching }: { isSearching: boolean }) {
  const { sync } = useServices();
  const { attempt } = useFeedback();
  const { access, progress, failed } = useStore(sync.store);
  const isByTag = usePreference('sortOrder') === 'tag';
  const offersTidying =
    !usePreference('tidyCardDismissed') && !isSearching && !isByTag && !progress;

  return (
    <>
      {access === 'limited' && (
        <Banner icon="images-outline" message={t('access.limited')}>
          <Button
            compact
            look="plain"
            label={t('access.selectMore')}
            onPress={() => attempt(sync.selectMore)}
          />
        </Banner>
      )}
      {failed && (
        <Banner icon="alert-circle-outline" message={t('library.syncFailed')}>
          <Button compact look="plain" label={t('common.tryAgain')} onPress={sync.run} />
        </Banner>
      )}
      {progress && <Banner icon="hourglass-outline" message={t('library.indexing', progress)} />}
      {offersTidying && <TidyCard />}
      {isByTag && (
        <Button
          compact
          look="soft"
          icon="pricetags-outline"
          label={t('library.allTags')}
          onPress={() => router.navigate('/tags')}
        />
      )}
    </>
  );
}
