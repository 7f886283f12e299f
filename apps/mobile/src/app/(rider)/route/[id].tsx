export { RouteDetailScreen as default } from '../../../features/routes/route-detail-screen';
