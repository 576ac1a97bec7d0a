// Stands in for each module that the app goes without.
