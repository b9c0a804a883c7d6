/** Characters that stand for the parts already extracted from an alert. Patterns in this directory use them literally. */
export const MARKERS = {
    timestamp: '§',
    account: '¶',
    amount: '¤',
    otherFigure: '¦',
};
