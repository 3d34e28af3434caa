export const lightColors = {
  background: '#F3F2F8',
  surface: '#FFFFFF',
  /** A surface that lies on `fill` or on another surface. */
  surfaceRaised: '#FFFFFF',
  panel: '#FFFFFFD9',
  fill: '#7676801F',
  outline: '#76768059',
  scrim: '#00000066',
  text: '#111214',
  textSecondary: '#63646B',
  primary: '#53C46C',
  onPrimary: '#06230E',
  primaryTint: '#53C46C24',
  accent: '#1B7A39',
  danger: '#C9251C',
  dangerTint: '#C9251C14',
  /** Line badges are black on white in both themes, as on station signs. */
  badge: '#FFFFFF',
  onBadge: '#111214',
};

export type Colors = Readonly<typeof lightColors>;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...lightColors,
  background: '#0D0E10',
  surface: '#1B1C1F',
  surfaceRaised: '#5A5B62',
  panel: '#1B1C1FE0',
  fill: '#8E8E9633',
  outline: '#8E8E9666',
  scrim: '#000000A6',
  text: '#F5F5F7',
  textSecondary: '#A2A3AB',
  accent: '#6FDB87',
  danger: '#FF7B72',
  dangerTint: '#FF7B721F',
};

/** Appends `opacity` (0 to 1) to a `#RRGGBB` colour. */
export function applyOpacity(colorHex: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return colorHex + alpha.toString(16).padStart(2, '0');
}
