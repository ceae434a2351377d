export {ReportProblemScreen} from './ReportProblemScreen';
