/** Tabs. Each role sees its own subset, inside the `Tabs` stack screen. */
export type TabParams = {
  GuardHome: undefined;
  MyTimesheet: undefined;
  LiveMap: undefined;
  Flags: undefined;
  Posts: undefined;
  Roster: { postId?: string } | undefined;
  Guards: undefined;
  Timesheets: undefined;
  Settings: undefined;
  More: undefined;
};

/** The app's one stack. */
export type StackParams = {
  SignIn: undefined;
  SetUp: { token: string };
  AcceptInvite: { token: string };
  Tabs:
    | { screen: keyof TabParams; params?: TabParams[keyof TabParams] }
    | undefined;

  Permissions: undefined;
  BiometricCheck: { shiftId: string; kind: 'clock_in' | 'clock_out' };
  Outbox: undefined;

  FlagDetail: { flagId: string };
  PostForm: { postId?: string } | undefined;
  ShiftForm: {
    shiftId?: string;
    postId?: string;
    memberId?: string;
    date?: string;
  };
  MemberForm: { memberId?: string; staff?: boolean } | undefined;

  GuardLines: { periodId: string; memberId: string };
  ShiftStatement: { shiftId: string };
  NeedsReview: { periodId: string };
  Holidays: undefined;

  Staff: undefined;
  AuditTrail: undefined;
  Profile: undefined;
  ChangePassword: undefined;
  PrivacyNotice: undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
