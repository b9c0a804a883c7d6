/** A box is `{ left, top, right, bottom }` in pixels. `right` and `bottom` are exclusive. */

export function getWidth(box) {
    return box.right - box.left;
}

export function getHeight(box) {
    return box.bottom - box.top;
}

export function isSquare(box) {
    return Math.abs(getWidth(box) - getHeight(box)) <= getHeight(box) * 0.08;
}

export function getBoundingBox(boxes) {
    return {
        left: Math.min(...boxes.map((box) => box.left)),
        top: Math.min(...boxes.map((box) => box.top)),
        right: Math.max(...boxes.map((box) => box.right)),
        bottom: Math.max(...boxes.map((box) => box.bottom)),
    };
}

export function expandBox(box, marginX, marginY) {
    return {
        left: box.left - marginX,
        top: box.top - marginY,
        right: box.right + marginX,
        bottom: box.bottom + marginY,
    };
}

export function containsBox(outerBox, innerBox) {
    return (
        innerBox.top >= outerBox.top &&
        innerBox.bottom <= outerBox.bottom &&
        innerBox.left >= outerBox.left &&
        innerBox.right <= outerBox.right
    );
}

/** The `{ left, right }` of the spaces between consecutive `boxes`, which are sorted left to right. */
export function listGaps(boxes) {
    return boxes.slice(1).map((box, index) => ({ left: boxes[index].right, right: box.left }));
}

/** Negative when the boxes overlap horizontally. */
export function getHorizontalGap(firstBox, secondBox) {
    return Math.max(firstBox.left, secondBox.left) - Math.min(firstBox.right, secondBox.right);
}

/** Negative when the boxes overlap vertically. */
export function getVerticalGap(firstBox, secondBox) {
    return Math.max(firstBox.top, secondBox.top) - Math.min(firstBox.bottom, secondBox.bottom);
}
