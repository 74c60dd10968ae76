export { AssignmentFormScreen } from "../screens/assignments/AssignmentFormScreen";
export { ProposeChangeScreen } from "../screens/assignments/ProposeChangeScreen";
export { CareLogScreen } from "../screens/care/CareLogScreen";
export { ChildFormScreen } from "../screens/children/ChildFormScreen";
export { InviteScreen } from "../screens/joining/InviteScreen";
export { NewPostScreen } from "../screens/oss/NewPostScreen";
export { GroupTabs } from "./GroupTabs";
