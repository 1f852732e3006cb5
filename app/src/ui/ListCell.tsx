/** A phone keeps FlashList's own cell; see ListCell.web.tsx. */
export const ListCell = undefined;
