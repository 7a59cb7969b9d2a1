"""What an admin does with controllers and doors in the console."""
