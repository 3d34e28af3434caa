import { createContext, type ReactNode, use } from 'react';

/** The system text scale, as limited by each enclosing {@link TextScaleLimit}. */
export const TextScaleContext = createContext(1);

interface TextScaleLimitProps {
  readonly max: number;
  readonly children: ReactNode;
}

/** Limits the text scale in an area that cannot scroll or grow. */
export function TextScaleLimit({
  max,
  children,
}: TextScaleLimitProps): ReactNode {
  const scale = Math.min(use(TextScaleContext), max);
  return <TextScaleContext value={scale}>{children}</TextScaleContext>;
}
