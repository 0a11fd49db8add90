import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard } from 'react-native';
import { ANIMATION_DURATION_MS } from '../../constants/motion';
import { useIsCovered } from '../../hooks/useIsCovered';
import { Overlay } from './Overlay';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

/** The props that every sheet takes from its owner. */
export type SheetControlProps = Pick<SheetPanelProps, 'visible' | 'onClose'>;

interface SheetProps extends SheetPanelProps {
  /** Called after the closing animation. Open a native picker or the share sheet from here. */
  onClosed?(): void;
}

/** A bottom sheet. Its children mount when it opens, and unmount when it has closed. */
export function Sheet({ onClosed, ...panelProps }: SheetProps) {
  const { visible, title, onClose } = panelProps;
  const [isMounted, setIsMounted] = useState(false);

  const isCovered = useIsCovered();
  const finishClosing = useEffectEvent(() => {
    setIsMounted(false);
    onClosed?.();
  });

  useEffect(() => {
    if (visible === isMounted) {
      return;
    }
    // Runs before the children mount, so an input with `autoFocus` keeps its focus.
    Keyboard.dismiss();
    if (visible) {
      setIsMounted(true);
      return;
    }
    const timer = setTimeout(() => finishClosing(), ANIMATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [visible, isMounted]);

  // An overlay belongs to the window, and would stay above a screen that a link has opened.
  const isSuspended = visible && isCovered;
  return isMounted && !isSuspended ? (
    <Overlay label={title} onRequestClose={() => onClose()}>
      <SheetPanel {...panelProps} />
    </Overlay>
  ) : null;
}
