.preview {
  display: flex;
  height: 100dvh;
}

.stage {
  display: flex;
  flex: 1;
  gap: 32px;
  align-items: safe center;
  justify-content: safe center;
  overflow: auto;
}

.panel {
  flex: none;
  width: 370px;
  padding-bottom: 20px;
  overflow-y: auto;
  background: white;
  box-shadow: 0 0 32px #1e1b4b1f;
}

.phone iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
  background: var(--header);
}

/* Two framed phones beside the panel. */
@media (width >= 960px) {
  .switcher,
  .notification {
    display: none;
  }

  .phone {
    width: calc(410px * var(--scale));
  }

  .phone figcaption {
    display: flex;
    gap: 8px;
    align-items: baseline;
    height: 28px;
    padding: 0 16px;
    white-space: nowrap;
  }

  .phone-slot {
    position: relative;
    height: calc(864px * var(--scale));
  }

  .phone-bezel {
    position: absolute;
    width: 410px;
    height: 864px;
    padding: 10px;
    border-radius: 52px;
    background: #0b0a1f;
    box-shadow:
      inset 0 0 0 2px #4b4a68,
      0 8px 18px #1e1b4b40;
    transform: scale(var(--scale));
    transform-origin: top left;
  }

  /* Marks the phone that the panel's controls apply to. */
  .phone[data-selected='true'] .phone-bezel {
    outline: 3px solid var(--accent);
  }

  .phone iframe {
    border-radius: 42px;
  }

  /* The camera cutout and the home bar. */
  .phone-bezel::before,
  .phone-bezel::after {
    content: '';
    position: absolute;
    left: 50%;
    border-radius: 20px;
    transform: translateX(-50%);
    pointer-events: none;
  }

  .phone-bezel::before {
    top: 20px;
    width: 104px;
    height: 28px;
    background: #0b0a1f;
  }

  .phone-bezel::after {
    bottom: 18px;
    width: 130px;
    height: 5px;
    background: #8a93a6;
  }
}

/* One phone fills the window, and the switcher sits in its status bar. */
@media (width < 960px) {
  .switcher {
    position: fixed;
    top: 4px;
    left: 50%;
    z-index: 2;
    display: flex;
    padding: 3px;
    border-radius: 20px;
    background: #0b0a1f;
    transform: translateX(-50%);
  }

  .switcher button {
    min-height: 30px;
    border-radius: 16px;
    color: white;
    background: none;
    font-size: 12px;
  }

  .switcher button[aria-pressed='true'] {
    background: var(--accent);
  }

  .notification {
    position: fixed;
    inset: 48px 10px auto;
    z-index: 2;
    max-width: 460px;
    margin: auto;
    background: white;
    box-shadow: 0 6px 28px #1e1b4b59;
  }

  .phone {
    position: fixed;
    inset: 0;
    max-width: 480px;
    margin: auto;
  }

  .phone-slot,
  .phone-bezel {
    height: 100%;
  }

  /* Not display: none, which would lay the app out at size zero. */
  .phone[data-selected='false'],
  [data-panel-open='true'] .phone {
    visibility: hidden;
  }

  .phone figcaption,
  [data-panel-open='false'] .panel {
    display: none;
  }

  .panel {
    z-index: 1;
    width: 100%;
    border-top: 44px solid var(--header);
  }
}
