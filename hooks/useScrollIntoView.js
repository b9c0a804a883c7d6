import { createContext, useContext, useRef } from 'react';
import { useTheme } from './useTheme';

/** The ref of the enclosing Page's ScrollView. Its `current` is null in a sheet and on a page that does not scroll. */
export const ScrollViewRefContext = createContext({ current: null });

/** `scrollIntoView()` scrolls the page to the view that has `viewRef`. */
export function useScrollIntoView() {
    const { spacing } = useTheme();
    const scrollViewRef = useContext(ScrollViewRefContext);
    const viewRef = useRef(null);

    function scrollIntoView() {
        const scrollView = scrollViewRef.current;
        if (scrollView === null) return;
        viewRef.current.measureLayout(scrollView.getInnerViewRef(), (_left, top) =>
            scrollView.scrollTo({ y: top - spacing.lg }),
        );
    }

    return { viewRef, scrollIntoView };
}
