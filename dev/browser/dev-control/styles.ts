import type { CSSProperties } from 'react';

// A colour that the app never uses, so that the control is not mistaken for part of it.
const SURFACE = { background: '#3B1E6E', color: '#FFFFFF', pointerEvents: 'auto' } as const;
const TAB = {
  ...SURFACE,
  maxWidth: '90%',
  padding: '0 14px',
  border: 0,
  borderRadius: '0 0 6px 6px',
  overflow: 'hidden',
  whiteSpace: 'nowrap',
  cursor: 'pointer',
} as const;

export const styles = {
  root: {
    position: 'fixed',
    inset: '0 0 auto',
    display: 'flex',
    flexDirection: 'column',
    alignItems: 'center',
    pointerEvents: 'none',
  },
  // These two fit in the margin above a screen's title.
  tab: { ...TAB, font: 'bold 9px/10px sans-serif' },
  playingTab: { ...TAB, font: 'bold 11px/12px sans-serif' },
  panel: {
    ...SURFACE,
    display: 'grid',
    gap: 12,
    width: 264,
    marginTop: 4,
    padding: 12,
    borderRadius: 8,
    font: '14px sans-serif',
  },
  field: { display: 'grid', gap: 4 },
  input: { width: '100%', minHeight: 32, font: 'inherit' },
} satisfies Record<string, CSSProperties>;
