import { useCallback, useState } from 'react';
import { useWindowDimensions, View, VirtualizedList } from 'react-native';
import type { JobCounts } from '../../db/uploadJobs';
import { clamp } from '../../domain/geometry';
import { useLoaded } from '../../hooks/useLoaded';
import { useServices } from '../../hooks/useServices';
import { FIXED_HEIGHT_TEXT_SCALE } from '../../theme';
import { Pending, usePageStyle } from '../ui';
import { JobRow } from './JobRow';

const ROW_HEIGHT = 80;
const ROWS_PER_PAGE = 30;

/** Reads only the pages around the screen, so a change costs the same with 10,000 jobs. */
export function JobList({ counts, total }: { counts: JobCounts; total: number }) {
  const { uploads } = useServices();
  const pageStyle = usePageStyle();
  const height = ROW_HEIGHT * clamp(useWindowDimensions().fontScale, 1, FIXED_HEIGHT_TEXT_SCALE);
  const [page, setPage] = useState(0);

  const load = useCallback(async () => {
    const first = Math.max(0, page - 1) * ROWS_PER_PAGE;
    return { first, jobs: await uploads.page(first, 3 * ROWS_PER_PAGE) };
  }, [uploads, page]);
  const { value: loaded, ...pending } = useLoaded(load, counts);
  if (!loaded) return <Pending {...pending} />;

  return (
    <VirtualizedList<number>
      testID="upload-queue"
      tabIndex={0}
      data={loaded}
      getItem={(_, index) => index}
      getItemCount={() => total}
      getItemLayout={(_, index) => ({ index, offset: index * height, length: height })}
      keyExtractor={String}
      windowSize={3}
      contentContainerStyle={pageStyle}
      onScroll={({ nativeEvent }) =>
        setPage(Math.floor(nativeEvent.contentOffset.y / height / ROWS_PER_PAGE))
      }
      renderItem={({ index }) => {
        const job = loaded.jobs[index - loaded.first];
        return <View style={{ height }}>{job && <JobRow job={job} />}</View>;
      }}
    />
  );
}
