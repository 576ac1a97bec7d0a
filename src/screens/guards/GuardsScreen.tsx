import { MemberDirectory } from '../../components/guards/MemberDirectory';

export const GuardsScreen = () => <MemberDirectory kind="guard" />;
