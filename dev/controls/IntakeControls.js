export const IntakeControls = () => null;
