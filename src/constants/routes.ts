import type { EventKind } from '@guard/core/schemas/attendanceEvent';
import type { Cause } from '@guard/core/schemas/cause';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** The week that holds `date`: a guard's if one is named, else a post's. */
export type RosterParams = {
  postId?: string;
  memberId?: string;
  date?: string;
};

/** Tabs. Each role sees its own subset, inside the `Tabs` stack screen. */
export type TabParams = {
  GuardHome: undefined;
  MyTimesheet: undefined;
  LiveMap: undefined;
  Flags: undefined;
  Posts: undefined;
  Roster: RosterParams | undefined;
  Guards: undefined;
  Timesheets: { periodId?: string } | undefined;
  Settings: undefined;
  More: undefined;
};

/** The app's one stack. */
export type StackParams = {
  SignIn: undefined;
  SetUp: { token?: string } | undefined;
  AcceptInvite: { token?: string } | undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;

  Permissions: undefined;
  BiometricCheck: { shiftId: string; kind: EventKind };
  Outbox: undefined;

  FlagDetail: { flagId: string };
  Watch: undefined;
  PostForm: { postId?: string } | undefined;
  ShiftForm: {
    shiftId?: string;
    postId?: string;
    memberId?: string;
    date?: string;
    startTime?: string;
    endTime?: string;
    from?: 'now';
    /** The roster's view that it was opened from, which then shows what was saved. */
    view?: 'post' | 'guard';
  };
  FillWeek: { postId?: string; date?: string } | undefined;
  CopyWeeks: { postId?: string; date?: string } | undefined;
  MemberDetail: { memberId: string };
  MemberForm: { memberId?: string; kind?: 'staff' } | undefined;
  ReferenceSelfie: { memberId: string };
  AdoptSelfie: { memberId: string };
  ConfirmFaces: undefined;
  ImportGuards: undefined;

  GuardLines: { periodId: string; memberId: string };
  ClientPacks: { periodId?: string } | undefined;
  ShiftStatement: { shiftId: string };
  NeedsReview: {
    periodId: string;
    show?: 'unreviewed' | 'reviewed';
    cause?: Cause;
    client?: string;
    postId?: string;
  };
  Differences: { periodId: string };
  Holidays: { year?: string } | undefined;
  WageAreas: undefined;

  AgencySettings: undefined;
  Staff: undefined;
  AuditTrail: undefined;
  Profile: undefined;
  ChangePassword: undefined;
  PrivacyNotice: undefined;
};

export type ScreenProps<Name extends keyof StackParams> =
  NativeStackScreenProps<StackParams, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
