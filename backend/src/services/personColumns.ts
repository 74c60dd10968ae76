import { users, type UserRow } from "../models/users";

/** The columns that presentPerson needs. */
export const personColumns = { id: users.id, displayName: users.displayName, photoId: users.photoId };

export type PersonRow = Pick<UserRow, keyof typeof personColumns>;
