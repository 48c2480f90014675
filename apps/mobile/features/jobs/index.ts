export { JobDetail } from "./components/job-detail";
export { MyJobs } from "./components/my-jobs";
export { useAcceptGate } from "./hooks/use-accept-gate";
