export const dayScreens = <></>;
