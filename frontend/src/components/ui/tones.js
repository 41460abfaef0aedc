/** Theme color names for the fill and the content of a badge or a notice. */
export const TONES = {
  highlight: { fill: 'highlight', content: 'onHighlight' },
  neutral: { fill: 'inset', content: 'textSecondary' },
  brand: { fill: 'brandDark', content: 'onBrand' },
  onBrand: { fill: 'onBrandSurface', content: 'onBrand' },
  positive: { fill: 'positiveSurface', content: 'positive' },
  caution: { fill: 'cautionSurface', content: 'caution' },
  negative: { fill: 'negativeSurface', content: 'negative' },
};
