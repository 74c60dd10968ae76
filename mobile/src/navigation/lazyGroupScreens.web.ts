import { loadLater } from "../components/loadLater";

// One separate chunk, because a newcomer who opens an invite link has no group to show yet.
export const AssignmentFormScreen = loadLater(async () => (await import("./groupScreens")).AssignmentFormScreen);
export const CareLogScreen = loadLater(async () => (await import("./groupScreens")).CareLogScreen);
export const ChildFormScreen = loadLater(async () => (await import("./groupScreens")).ChildFormScreen);
export const GroupTabs = loadLater(async () => (await import("./groupScreens")).GroupTabs);
export const InviteScreen = loadLater(async () => (await import("./groupScreens")).InviteScreen);
export const NewPostScreen = loadLater(async () => (await import("./groupScreens")).NewPostScreen);
export const ProposeChangeScreen = loadLater(async () => (await import("./groupScreens")).ProposeChangeScreen);
