export { DriverRunsScreen as default } from '../../../features/runs/driver-runs-screen';
