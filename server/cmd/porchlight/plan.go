package main

import (
	"strings"

	"github.com/spf13/cobra"

	"porchlight.app/server/internal/account"
	"porchlight.app/server/internal/plan"
)

func newPlanCommand() *cobra.Command {
	command := &cobra.Command{Use: "plan", Short: "Administer plans"}
	command.AddCommand(&cobra.Command{
		Use:   "set EMAIL free|core|plus|family_core|family_plus",
		Short: "Set a user's tier or their circle's Family plan",
		Long: "core and plus set the user's own tier. family_core and family_plus set the plan of the user's circle, which its owner holds.\n" +
			"free resets the user's tier and ends the Family plan that they hold.",
		Args: cobra.ExactArgs(2),
		RunE: func(command *cobra.Command, arguments []string) error {
			return setPlan(command, arguments[0], strings.ToLower(arguments[1]))
		},
	})
	return command
}

func setPlan(command *cobra.Command, email, planID string) error {
	ctx := command.Context()
	assigned, err := plan.FindPlan(planID)
	if err != nil {
		return err
	}
	db, err := openMigratedDatabase(ctx)
	if err != nil {
		return err
	}
	defer db.Close()
	user, err := account.NewStore(db).GetUserByEmail(ctx, email)
	if err != nil {
		return err
	}
	plans := plan.NewStore(db)
	if err := plans.AssignPlan(ctx, user.ID, assigned); err != nil {
		return err
	}
	entitlement, err := plans.GetEntitlement(ctx, user.ID)
	if err != nil {
		return err
	}
	command.Printf("%s: tier %s, circle plan %s, effective tier %s\n", user.Email, entitlement.Tier, entitlement.CirclePlan, entitlement.EffectiveTier())
	return nil
}
