import { MemberDirectory } from '../../components/members/MemberDirectory';

export const StaffScreen = () => <MemberDirectory kind="staff" />;
