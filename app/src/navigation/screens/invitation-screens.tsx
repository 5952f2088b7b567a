export const invitationScreens = <></>;
