/** iOS and Android activate a focused control from a hardware keyboard without a handler. */
export const getSpaceKeyProps: (onPress: () => void) => object = () => ({});
