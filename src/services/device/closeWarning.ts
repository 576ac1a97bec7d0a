/** A phone cannot ask before it closes an app. Returns the function that ends the warning. */
export const warnBeforeClosing = () => () => {};
