// FlashList renders only the rows that it measures as visible, and Jest has no layout engine.
export const VIEWPORT = { width: 390, height: 844 };
export const ROW_HEIGHT = 150;

export const measureParentSize = () => ({ x: 0, y: 0, ...VIEWPORT });
export const measureFirstChildLayout = () => ({ x: 0, y: 0, ...VIEWPORT });
export const measureItemLayout = () => ({ x: 0, y: 0, width: VIEWPORT.width, height: ROW_HEIGHT });
