export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const radii = { badge: 6, field: 10, button: 12, card: 14, hero: 18, sheet: 20, pill: 999 };

export const sizes = {
  touchTarget: 44,
  field: 48,
  button: 50,
  tile: 40,
  tabBar: 64,
  actionBar: 75,
};

export const typography = {
  figure: { fontSize: 36, lineHeight: 44, fontWeight: '700', letterSpacing: -0.5 },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700', letterSpacing: -0.3 },
  heading: { fontSize: 17, lineHeight: 22, fontWeight: '700' },
  button: { fontSize: 16, lineHeight: 21, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 21 },
  label: { fontSize: 15, lineHeight: 21, fontWeight: '500' },
  amount: { fontSize: 15, lineHeight: 21, fontWeight: '700' },
  caption: { fontSize: 13, lineHeight: 18 },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '500' },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '600',
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
};

export const MAX_FONT_SCALE = 2;

/** The largest text scale in headers and bars, which do not scroll. */
export const MAX_BAR_FONT_SCALE = 1.3;
