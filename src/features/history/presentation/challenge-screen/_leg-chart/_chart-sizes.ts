export const PLOT_HEIGHT = 136;

/** The space above the top grid line and below the baseline: half an axis label. */
export const PLOT_INSET = 10;

export const ESTIMATE_MARK_HEIGHT = 2;
