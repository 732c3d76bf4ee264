package main

import (
	"context"
	"encoding/json"
	"flag"
	"fmt"
	"os"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"passfold/server/internal/business"
	"passfold/server/internal/config"
	"passfold/server/internal/database"
)

func runMigrate(ctx context.Context, args []string) error {
	parseFlags(flag.NewFlagSet("migrate", flag.ExitOnError), args)
	return runWithDatabase(func(db *database.DB) error { return db.Migrate(ctx) })
}

func runCreateBusiness(ctx context.Context, args []string) error {
	var settings business.Business
	flags := flag.NewFlagSet("create-business", flag.ExitOnError)
	flags.StringVar(&settings.Name, "name", "", "name that customers see (required)")
	flags.StringVar(&settings.Town, "town", "", "town that customers search by (required)")
	flags.StringVar(&settings.Timezone, "timezone", "", "IANA time zone, such as Europe/London (required)")
	flags.StringVar(&settings.Currency, "currency", "", "ISO 4217 code, such as GBP; cannot be changed later (required)")
	flags.StringVar(&settings.Address, "address", "", "street address")
	flags.StringVar(&settings.Phone, "phone", "", "front desk phone number")
	flags.IntVar(&settings.CheckinWindowMin, "checkin-window-min", 30, "minutes before the start at which check-in opens")
	flags.IntVar(&settings.OfferHoldMin, "offer-hold-min", 15, "minutes that a waitlist offer lasts")
	flags.IntVar(&settings.PointsPerCheckin, "points-per-checkin", 0, "points that a check-in earns")
	parseFlags(flags, args)

	return printStaffCredentials(ctx, func(tx *gorm.DB) (business.StaffCredentials, error) {
		return business.Create(tx, settings)
	})
}

func runRotateStaffKey(ctx context.Context, args []string) error {
	flags := flag.NewFlagSet("rotate-staff-key", flag.ExitOnError)
	businessIDFlag := flags.String("business-id", "", "id that create-business printed (required)")
	parseFlags(flags, args)
	businessID, err := uuid.Parse(*businessIDFlag)
	if err != nil {
		return fmt.Errorf("-business-id %q must be a UUID", *businessIDFlag)
	}

	return printStaffCredentials(ctx, func(tx *gorm.DB) (business.StaffCredentials, error) {
		return business.RotateStaffKey(tx, businessID)
	})
}

// printStaffCredentials runs issue in a transaction, and prints its result as JSON.
func printStaffCredentials(ctx context.Context, issue func(tx *gorm.DB) (business.StaffCredentials, error)) error {
	return runWithDatabase(func(db *database.DB) error {
		credentials, err := database.TransactWithResult(ctx, db, issue)
		if err != nil {
			return err
		}
		return json.NewEncoder(os.Stdout).Encode(credentials)
	})
}

func runWithDatabase(run func(*database.DB) error) error {
	settings, err := config.LoadDatabase(os.Environ())
	if err != nil {
		return err
	}
	db, err := database.Open(settings)
	if err != nil {
		return err
	}
	defer db.Close()
	return run(db)
}
