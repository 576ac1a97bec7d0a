import { MemberDirectory } from '../../components/guards/MemberDirectory';

export const StaffScreen = () => <MemberDirectory kind="staff" />;
