/** A group that would be left without a guardian. SOLE_GUARDIAN lists them in `details.groups`. */
export interface DependentGroup {
  id: string;
  name: string;
  /** With none, there is nobody to hand over to, and the group can be deleted instead. */
  otherMembers: number;
}
