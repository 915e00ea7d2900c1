export {reportCrash} from '#/lib/crashReports';
