export {EditHoursScreen} from './EditHoursScreen';
