// Stands in for each module that phones go without.
