export const protocolScreens = {};
