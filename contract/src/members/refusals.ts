export const memberRefusals = {
  ALREADY_APPROVED: [409, "A guardian has already approved this request"],
  ALREADY_DECLINED: [409, "A guardian has already declined this request"],
  REQUEST_WITHDRAWN: [409, "This request has been withdrawn"],
  NOT_A_MEMBER: [409, "That person is not in the group"],
  LAST_GUARDIAN: [409, "You are the last guardian, and a group always needs one. Make someone else a guardian first"],
  ASKED_TOO_OFTEN: [429, "You have asked to join this group 3 times in 24 hours. Try again tomorrow"],
} as const;
