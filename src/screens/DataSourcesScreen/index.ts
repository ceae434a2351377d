export {DataSourcesScreen} from './DataSourcesScreen';
