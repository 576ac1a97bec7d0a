import { MemberDirectory } from '../../components/members/MemberDirectory';

export const GuardsScreen = () => <MemberDirectory kind="guard" />;
