import { toByteArray } from 'base64-js';
import { useMemo } from 'react';
import { useGetStoredPageQuery } from '../../store/api/scansApi';
import { useServices } from '../useServices';
import { useIsOnline } from '../useSession';
import { useToast } from '../useToast';

const PDF_MIME = 'application/pdf';

export type StoredPageState =
  | { status: 'loading' | 'offline' | 'missing' }
  | { status: 'failed'; error: unknown; reloadPage(): void }
  | { status: 'pdf'; sharePage(): void }
  | { status: 'image'; uri: string; sharePage(): void };

/** Loads one page of a bill from the MediaStore, and again when the connection returns. */
export function useStoredPage(key: string): StoredPageState {
  const { shareSheet } = useServices();
  const { showError } = useToast();
  const isOnline = useIsOnline();
  const {
    data: page,
    error,
    isFetching,
    refetch,
  } = useGetStoredPageQuery(key, { skip: !isOnline });
  const uri = useMemo(() => (page ? `data:${page.mime};base64,${page.base64}` : ''), [page]);

  if (page) {
    const { mime, base64 } = page;
    const name = `receipt.${mime.split('/')[1]}`;
    const sharePage = () =>
      shareSheet.shareFile({ name, mime, bytes: toByteArray(base64) }).catch(showError);
    return mime === PDF_MIME ? { status: 'pdf', sharePage } : { status: 'image', uri, sharePage };
  }
  if (page === null) {
    return { status: 'missing' };
  }
  if (!isOnline) {
    return { status: 'offline' };
  }
  return error && !isFetching
    ? { status: 'failed', error, reloadPage: refetch }
    : { status: 'loading' };
}
