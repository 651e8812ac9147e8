import { deferScreen } from '../../../layouts/defer-screen';

export default deferScreen((screens) => screens.NewAddressScreen);
