export const spacing = { xs: 4, sm: 8, md: 12, gutter: 16, lg: 24, xl: 32, xxl: 48 } as const;

export const radius = { sm: 8, card: 14, sheet: 20, pill: 999 } as const;

export const size = { touch: 44, field: 50, header: 52, pillBar: 64, readable: 600 } as const;

export const shadow = { floating: { boxShadow: '0 4px 20px rgba(23, 20, 18, 0.2)' } } as const;
