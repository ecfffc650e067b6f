/** Shared by both screens, so that the scene stays still between them. */
export const SCENE_HEIGHT_RATIO = 0.39;
