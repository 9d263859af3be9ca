// Package faults tests the production binary against its own PostgreSQL, Redis, SMTP and S3 servers
// on loopback, and stops them under load. The tests need the build tag faults: npm run test:faults.
package faults
