function calculateLuminance(colorHex) {
  const [red, green, blue] = [...Buffer.from(colorHex.slice(1), 'hex')]
    .map((channel) => channel / 255)
    .map((value) =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** Returns the WCAG 2 contrast ratio of two `#RRGGBB` colours. */
export function calculateContrastRatio(firstHex, secondHex) {
  const luminances = [firstHex, secondHex].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}
