import { useState } from 'react';
import { MAX_PAGES_PER_SCAN } from '../../../domain/limits';
import { assertWithinPageLimits } from '../../store/scans/pageLimits';
import type { PageOrigin, ScanPage } from '../../types/scan';
import { useServices } from '../useServices';
import { usePagePicker } from './usePagePicker';

/** The captured pages and the selected one. `addPages` and `retakePage` reject with an AppError. */
export function useScanPages() {
  const { mediaStore } = useServices();
  const pickPages = usePagePicker();
  const [pages, setPages] = useState<readonly ScanPage[]>([]);
  const [selectedIndex, selectPage] = useState(0);
  const selectedPage = pages[selectedIndex];
  const otherPages = pages.filter(page => page !== selectedPage);

  function changePages(nextPages: readonly ScanPage[], nextSelectedIndex: number): void {
    assertWithinPageLimits(nextPages, { isInline: mediaStore === null });
    setPages(nextPages);
    selectPage(nextSelectedIndex);
  }

  /** Resolves to all pages, or to null if the user cancels. */
  async function addPages(origin: PageOrigin): Promise<readonly ScanPage[] | null> {
    const newPages = await pickPages(origin, MAX_PAGES_PER_SCAN - pages.length);
    if (newPages.length === 0) {
      return null;
    }
    const nextPages = [...pages, ...newPages];
    changePages(nextPages, pages.length);
    return nextPages;
  }

  /** Resolves to all pages, or to null if the user cancels. */
  async function retakePage(): Promise<readonly ScanPage[] | null> {
    const [newPage] = selectedPage ? await pickPages(selectedPage.origin, 1) : [];
    if (!newPage) {
      return null;
    }
    const nextPages = pages.map(page => (page === selectedPage ? newPage : page));
    changePages(nextPages, selectedIndex);
    return nextPages;
  }

  function movePage(offset: -1 | 1): void {
    const index = selectedIndex + offset;
    if (selectedPage && pages[index]) {
      changePages([...otherPages.slice(0, index), selectedPage, ...otherPages.slice(index)], index);
    }
  }

  function removePage(): void {
    changePages(otherPages, Math.max(selectedIndex - 1, 0));
  }

  return { pages, selectedIndex, selectPage, addPages, retakePage, movePage, removePage };
}
