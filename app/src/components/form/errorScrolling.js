import { once } from 'es-toolkit/function';
import { createContext, useContext, useEffect, useMemo, useRef } from 'react';

export const ScrollToFieldContext = createContext(null);

/** The value of ScrollToFieldContext. After each submission, only its first call scrolls. */
export function useScrollToField(scrollView, submitCount) {
  return useMemo(() => {
    if (submitCount === 0) return null;
    return once(fieldView =>
      fieldView.measureLayout(scrollView.getInnerViewRef(), (_x, y) => scrollView.scrollTo({ y })),
    );
  }, [scrollView, submitCount]);
}

/** Returns the ref for a field's view. Effects run in tree order, so a form shows its first error. */
export function useScrollOnError(hasError) {
  const scrollToField = useContext(ScrollToFieldContext);
  const viewRef = useRef(null);
  useEffect(() => {
    if (hasError) scrollToField?.(viewRef.current);
  }, [hasError, scrollToField]);
  return viewRef;
}
