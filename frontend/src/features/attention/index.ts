export const attentionScreens = {};
