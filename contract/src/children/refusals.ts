import { MAX_CHILDREN_PER_GROUP } from "./child";

export const childRefusals = {
  TOO_MANY_CHILDREN: [409, `A group can have at most ${MAX_CHILDREN_PER_GROUP} children`],
} as const;
