/** A cell is a character with the Thai marks above and below it. Sara aa and sara am count as marks. */
const CELL_PATTERN = /.[\u0e31-\u0e3a\u0e47-\u0e4e]*/g;

function getGapCost(cell) {
    return cell === ' ' ? 0.4 : 0.9;
}

function getSubstitutionCost(column, cell) {
    if (column.some((otherCell) => otherCell[0] === cell[0])) {
        return column.includes(cell) ? 0 : 0.2;
    }
    if (cell === ' ' || column.includes(' ')) {
        return 2;
    }
    return column.some((otherCell) => otherCell !== '' && otherCell.slice(1) === cell.slice(1)) ? 0.8 : 1.1;
}

/** Adds one reading to `columns`, which hold `readingCount` readings, along the path of least edit cost. */
function addReading(columns, cells, readingCount) {
    let previousRow = [];
    for (let columnIndex = 0; columnIndex <= columns.length; columnIndex += 1) {
        const row = [];
        for (let cellIndex = 0; cellIndex <= cells.length; cellIndex += 1) {
            const [column, cell] = [columns[columnIndex - 1], cells[cellIndex - 1]];
            let bestStep = column || cell ? { cost: Infinity } : { cost: 0 };
            const considerStep = (previous, stepCost, stepColumn, stepCell) => {
                if (previous.cost + stepCost < bestStep.cost) {
                    bestStep = { cost: previous.cost + stepCost, previous, column: stepColumn, cell: stepCell };
                }
            };
            if (column && cell) {
                considerStep(previousRow[cellIndex - 1], getSubstitutionCost(column, cell), column, cell);
            }
            if (column) {
                considerStep(previousRow[cellIndex], column.includes('') ? 0.1 : getGapCost(column[0]), column, '');
            }
            if (cell) {
                considerStep(row[cellIndex - 1], getGapCost(cell), null, cell);
            }
            row.push(bestStep);
        }
        previousRow = row;
    }
    const alignedColumns = [];
    for (let step = previousRow[cells.length]; step.previous; step = step.previous) {
        alignedColumns.unshift([...(step.column ?? Array(readingCount).fill('')), step.cell]);
    }
    return alignedColumns;
}

/** Aligns several readings of one line. Returns columns in which entry `i` is a cell of `texts[i]`, or '' for a gap. */
export function alignReadings(texts) {
    return texts.reduce((columns, text, index) => addReading(columns, text.match(CELL_PATTERN) ?? [], index), []);
}
