import { Loading } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';

interface Props {
  /** As it reads in a sentence: "the map". */
  name: string;
  hasFailed: boolean;
  retry: () => void;
}

/** Stands in for a part of the app whose code has not arrived. */
export function DownloadStatus({ name, hasFailed, retry }: Props) {
  return hasFailed ? (
    <Notice
      title={`Couldn't load ${name}`}
      text="Check your connection."
      actions={[{ label: 'Retry', onPress: retry }]}
    />
  ) : (
    <Loading label={`Loading ${name}`} />
  );
}
