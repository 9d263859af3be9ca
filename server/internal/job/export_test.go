package job

// ScanJobCount is the number of jobs that a search for a common keyword reads without the GIN index.
const ScanJobCount = scanJobCount
