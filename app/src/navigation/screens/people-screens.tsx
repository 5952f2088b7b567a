export const peopleScreens = <></>;
